import type { Role, User } from '@emberseal/domain/access/model';
import { Refusal } from '@emberseal/domain/commands/define';
import type { CommandType, Payload, Request } from '@emberseal/domain/commands/registry';
import { LIMITS } from '@emberseal/domain/limits';
import { WIRE_FORMAT, type Command, type DeviceKey } from '@emberseal/domain/sync/wire';
import type { Backend } from '@emberseal/functions/Backend';
import { enrol } from '@emberseal/functions/devices/devices';
import { sync } from '@emberseal/functions/sync/sync';

type Asked = Pick<Command, 'type' | 'scope' | 'payload'> & Partial<Command>;

/** A login, and a device of that person's whose commands go through the real `sync` handler. */
export class SeededPerson {
  readonly id: string;
  readonly name: string;
  readonly email: string;
  readonly role: Role;
  private enrolled: Promise<DeviceKey> | undefined;

  constructor(
    private readonly backend: Backend,
    readonly orgId: string,
    user: User,
    readonly password: string,
  ) {
    this.id = user.id;
    this.name = user.name;
    this.email = user.email;
    this.role = user.role;
  }

  device(): Promise<DeviceKey> {
    return (this.enrolled ??= enrol(this.backend, this, null));
  }

  command(asked: Asked): Command {
    const { backend } = this;
    return { id: backend.newId(), format: WIRE_FORMAT, at: backend.now(), files: [], ...asked };
  }

  /** What this person's device would send. */
  async syncRequest(commands: Command[]) {
    return { format: WIRE_FORMAT, userId: this.id, device: await this.device(), commands };
  }

  /** One call, with the server's whole reply. */
  async send(commands: Command[], arrivedAt?: number) {
    const backend = { ...this.backend, now: () => arrivedAt ?? this.backend.now() };
    const data = JSON.parse(JSON.stringify(await this.syncRequest(commands)));
    const reply = await sync(backend, { userId: this.id, data });
    if ('denied' in reply) throw new Error(`${this.name} was denied: ${reply.denied}.`);
    return reply;
  }

  /** Makes one change, edited and received at `at`, and gives its id. A refusal is thrown. */
  async run<T extends CommandType>(type: T, scope: string, payload: Payload<T>, at?: number) {
    const command = this.command({ type, scope, payload, at: at ?? this.backend.now() });
    await this.sendAll([command], at);
    return command.id;
  }

  /** Any number of changes, received at `at`. Each may give its own id, edit time and files. */
  async runAll(requests: readonly (Request & Partial<Command>)[], at?: number): Promise<string[]> {
    const commands = requests.map((asked) =>
      this.command({ at: at ?? this.backend.now(), ...asked }),
    );
    await this.sendAll(commands, at);
    return commands.map(({ id }) => id);
  }

  async sendAll(commands: Command[], at?: number): Promise<void> {
    for (let sent = 0; sent < commands.length;) {
      const { outcomes } = await this.send(commands.slice(sent, sent + LIMITS.batchCommands), at);
      for (const outcome of outcomes) {
        const type = commands[sent++]?.type;
        if (outcome.status === 'refused') throw new Refusal(`${type}: ${outcome.reason}`);
      }
    }
  }
}

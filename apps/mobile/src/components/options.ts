import { ROLE_NAMES, type User } from '@emberseal/domain/access/model';
import { dotted } from '@emberseal/domain/text/dotted';

export type Option<Value extends string = string> = Readonly<{
  value: Value;
  label: string;
  description?: string;
}>;

export const namedOption = ({ id, name }: { id: string; name: string }) => ({
  value: id,
  label: name,
});

export const personOption = ({ id, name, role, email, active }: User) => ({
  value: id,
  label: name,
  description: dotted(active ? ROLE_NAMES[role] : 'Deactivated', email),
});

export const textOption = <Text extends string>(text: Text) => ({ value: text, label: text });

export function labelledOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

const devPorts = {
  app: 8000,
  media: 8010,
  inbox: 8025,
  smtp: 2525,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  // The Firebase CLI opens these for itself.
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type Service = keyof typeof devPorts;

/** Where one set of emulators and stand-ins listens. */
export type StackAddress = Readonly<{
  projectId: string;
  host: string;
  portOffset: number;
}>;

export const devStack: StackAddress = {
  projectId: 'demo-emberseal',
  host: '127.0.0.1',
  portOffset: 0,
};

/** The CLI finds running emulators by project id, so the tests need their own to run alongside. */
export const testStack: StackAddress = {
  projectId: 'demo-emberseal-test',
  host: '127.0.0.1',
  portOffset: 10_000,
};

export const portOf = (stack: StackAddress, service: Service) =>
  devPorts[service] + stack.portOffset;

export const portsOf = (stack: StackAddress) =>
  Object.values(devPorts).map((port) => port + stack.portOffset);

export const hostAndPortOf = (stack: StackAddress, service: Service) =>
  `${stack.host}:${portOf(stack, service)}`;

export const urlOf = (stack: StackAddress, service: Service) =>
  `${service === 'smtp' ? 'smtp' : 'http'}://${hostAndPortOf(stack, service)}`;

import type { components } from './schema';

export type Schemas = components['schemas'];

export type Session = Schemas['Session'];
export type Business = Schemas['Business'];
export type Member = Schemas['Member'];
export type PhoneNumber = Schemas['PhoneNumber'];
export type Call = Schemas['Call'];
export type SocketEvents = Schemas['SocketEvents'];

import type * as Api from '../types/api.generated';

export type {
  Customer,
  Invite,
  JobStatus,
  Member,
  Note,
  NoteKind,
  Organization,
  Role,
  Scope,
  ServiceItem,
  StatusEvent,
  Template,
  User,
  UserOrganization,
} from '../types/api.generated';

export interface Media extends Api.Media {
  /** Set until the server confirms the upload. */
  localFileName?: string;
}

export interface Job extends Omit<Api.Job, 'number'> {
  /** Null until the server assigns it. */
  number: number | null;
  media: Media[];
}

/** What a device last reported, so that an admin can see what deactivating its user would wipe. */
export interface DeviceStatus {
  code: string;
  platform: string;
  lastSyncAt: number;
  changes: number;
  uploads: number;
  drafts: number;
}

/** An unpublished form or workflow. */
export interface BuilderDraft {
  kind: 'form' | 'workflow';
  updatedAt: number;
  json: string;
}

/** The documents that a person writes directly. Only their owner may. */
export interface OwnedDocuments {
  deviceStatus: DeviceStatus;
  drafts: BuilderDraft;
}

export interface Owner {
  orgId: string;
  id: string;
}

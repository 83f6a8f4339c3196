// SKELETON for `media` to replace.
export interface MediaStore {
  remove(key: string): Promise<void>;
}

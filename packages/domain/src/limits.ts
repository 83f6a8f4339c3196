export const MB = 1024 * 1024;

/** Past any of these, the answer is a quick refusal that names the limit. */
export const LIMITS = {
  fileBytes: 50 * MB,
  videoSeconds: 5 * 60,
  planSidePixels: 8_000,
  planMegapixels: 200,
  formFields: 500,
  fieldOptions: 2_000,
  groupRows: 100,
  nameCharacters: 200,
  textCharacters: 10_000,
  valuesBytes: 200_000,
  importRows: 50_000,
  importBytes: 20 * MB,
  batchCommands: 100,
  batchBytes: 2_000_000,
  /** Firestore stops at 1 MiB a document, envelope included. */
  rowBytes: 1_000_000,
} as const;

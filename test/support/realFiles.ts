import { inRoot } from '../../scripts/root';

/** Plans, photos and registers that others made. They are kept outside the repository. */
export const inRealFiles = (name = '') => inRoot(process.env.REAL_FILES || '../shared/files', name);

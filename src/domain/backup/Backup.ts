import type { Run } from '../run/Run';
import type { Talk } from '../talk/Talk';

/** Every run has ended or is abandoned. */
export type Backup = { exportedAt: string; talks: Talk[]; runs: Run[] };

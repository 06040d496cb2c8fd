import type { Importer } from '../passage';

// TODO: not yet written.
export const importHours: Importer = () => [];

import type { Importer } from '../passage';

// TODO: not yet written.
export const importPropers: Importer = () => [];

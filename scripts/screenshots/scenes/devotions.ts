import type { Scenes } from '../scene';

export const devotionsScenes: Scenes = {};

import type { Scenes } from '../scene';

export const massScenes: Scenes = {};

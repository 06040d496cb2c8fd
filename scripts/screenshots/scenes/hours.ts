import type { Scenes } from '../scene';

export const hoursScenes: Scenes = {};

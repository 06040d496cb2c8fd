import type { Scenes } from '../scene';

export const subscriptionScenes: Scenes = {};

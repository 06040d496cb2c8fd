import app from './app.json';
import devotions from './devotions.json';
import hours from './hours.json';
import mass from './mass.json';
import subscription from './subscription.json';

export const pt = { ...app, devotions, hours, mass, subscription };

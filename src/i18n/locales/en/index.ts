import app from './app.json';
import devotions from './devotions.json';
import hours from './hours.json';
import ordinaryForm from './ordinaryForm.json';
import subscription from './subscription.json';

export const en = { ...app, devotions, hours, ordinaryForm, subscription };

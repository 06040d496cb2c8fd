import app from './app.json';
import days from './days.json';
import devotions from './devotions.json';
import guide from './guide.json';
import hours from './hours.json';
import legal from './legal.json';
import ordinaryForm from './ordinaryForm.json';
import search from './search.json';
import subscription from './subscription.json';

export const pt = { ...app, days, devotions, guide, hours, legal, ordinaryForm, search, subscription };

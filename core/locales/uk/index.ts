import app from './app.json';
import billing from './billing.json';
import common from './common.json';
import compare from './compare.json';
import errors from './errors.json';
import exports from './exports.json';
import notifications from './notifications.json';
import reviewer from './reviewer.json';
import signInMail from './signInMail.json';
import signOff from './signOff.json';
import viewer from './viewer.json';

export default {
  app,
  billing,
  common,
  compare,
  errors,
  exports,
  notifications,
  reviewer,
  signInMail,
  signOff,
  viewer,
};

// Worker threads inherit neither Jest's transform nor the tsx loader.
require('tsx/cjs');

exports.handleTask = require('../functions/src/rendering/worker').handleTask;

// A render worker that fails on pages of certain indexes, as a pathological file would make it.
const { handleTask } = require('../../../dev/renderWorker');

const FAULTS_BY_PAGE_INDEX = {
  1: function hangForever() {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
  2: function exhaustHeap() {
    const arrays = [];
    for (;;) {
      arrays.push(new Array(1_000_000).fill(0));
    }
  },
};

exports.handleTask = request => {
  FAULTS_BY_PAGE_INDEX[request.input.pageIndex]?.();
  return handleTask(request);
};

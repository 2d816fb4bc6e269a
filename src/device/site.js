// A phone's app holds all of its files, and is updated by its store.
export const openNewestRelease = async () => {};
export const holdRelease = () => {};
export const isServedFileByFile = () => false;

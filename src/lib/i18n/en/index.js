export { common } from "./common";
export { report } from "./report";
export { settings } from "./settings";
export { staff } from "./staff";
export { verdicts } from "./verdicts";

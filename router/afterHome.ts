// Whatever is imported only from here stays out of the scripts that Home waits for.
export { makeHeadStart } from "./headStart";

export const allRoutes = require.context("../app");

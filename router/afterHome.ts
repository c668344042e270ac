// Whatever is imported only from here stays out of the scripts that Home waits for.
export { HeadStart } from "./HeadStart";

export const allRoutes = require.context("../app");

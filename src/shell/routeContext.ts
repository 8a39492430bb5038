/** Every route module. Metro resolves this when it bundles. */
export const routeContext = require.context('../../app', true, /\.tsx$/);

export const testRoutes = <></>;

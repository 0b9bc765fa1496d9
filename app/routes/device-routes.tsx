export const deviceRoutes = <></>;

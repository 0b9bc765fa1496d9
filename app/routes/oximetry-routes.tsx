export const oximetryRoutes = <></>;

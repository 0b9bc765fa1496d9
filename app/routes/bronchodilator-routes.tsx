export const bronchodilatorRoutes = <></>;

export const settingsRoutes = <></>;

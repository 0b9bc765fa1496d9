export const companionRoutes = <></>;

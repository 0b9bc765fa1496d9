export const resultRoutes = <></>;

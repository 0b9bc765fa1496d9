export const patientRoutes = <></>;

export const slowAndPeakFlowRoutes = <></>;

/** The region of all Cloud Functions. A caller must name the same one. */
export const FUNCTIONS_REGION = 'europe-west1';

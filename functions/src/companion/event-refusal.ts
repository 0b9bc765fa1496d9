const HTTP_STATUSES = {
  malformed_body: 400,
  wrong_secret: 401,
  unknown_patient: 404,
  wrong_method: 405,
  patient_not_linked: 409,
  body_too_large: 413,
  implausible_time: 422,
  implausible_volume: 422,
  invalid_patient: 422,
  no_expiration: 422,
};

/** An event that must not be stored. The message goes to the caller and holds no patient data. */
export class EventRefusal extends Error {
  readonly httpStatus: number;

  constructor(
    readonly code: keyof typeof HTTP_STATUSES,
    message: string,
  ) {
    super(message);
    this.httpStatus = HTTP_STATUSES[code];
  }
}

/** A handler's result that is not JSON. `writeResponse` receives Express's response. */
export class RawResponse {
  constructor(writeResponse) {
    this.writeResponse = writeResponse;
  }
}

export function respondWithFile({ name, mediaType, content }) {
  return new RawResponse(response => response.attachment(name).type(mediaType).send(content));
}

export function respondWithRedirect(url) {
  return new RawResponse(response => response.redirect(303, url));
}

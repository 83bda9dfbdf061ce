// The browser preview is served from another port, so it is another origin than the API.
import onHeaders from 'on-headers';

export function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
    'Access-Control-Expose-Headers': '*',
    'Access-Control-Max-Age': '7200',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
  } else {
    next();
  }
}

/** The preview's web view is an iframe, which the production headers forbid. */
export function allowFraming(request, response, next) {
  onHeaders(response, () => {
    const policy = response.get('Content-Security-Policy');
    if (policy) {
      response.set('Content-Security-Policy', policy.replace("frame-ancestors 'self';", ''));
    }
    response.removeHeader('X-Frame-Options');
  });
  next();
}

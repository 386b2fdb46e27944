export interface Reply {
  status: number;
  body?: object;
}

export function ok(body?: object): Reply {
  return { status: 200, body };
}

export function exception(status: number, code: number, description: string, details = {}): Reply {
  return { status, body: { exception: { code, description, ...details } } };
}

export const NOT_FOUND = exception(404, 1, 'Not found');

/** The address of one of the stand-in services, which listen on the port after the page's. */
export function serviceUrl(name: string): string {
  return `http://localhost:${Number(location.port) + 1}/${name}`;
}

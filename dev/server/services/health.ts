import type { Service } from '../startServices';

const health: Service = (_request, response) => void response.end('ok');

export default health;

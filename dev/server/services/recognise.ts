import { buffer } from 'node:stream/consumers';
import { recognise } from '../../recogniser';
import type { Service } from '../startServices';

const recogniseService: Service = async (request, response) => {
  const blocks = await recognise(await buffer(request));
  response.setHeader('Content-Type', 'application/json').end(JSON.stringify(blocks));
};

export default recogniseService;

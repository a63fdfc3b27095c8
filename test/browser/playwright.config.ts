import {createPlaywrightConfig} from '../support/playwrightConfig';

export default createPlaywrightConfig({
  name: 'browser',
  port: 4181,
  workers: 1,
});

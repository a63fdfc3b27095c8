import {createPlaywrightConfig} from '../support/playwrightConfig';

export default createPlaywrightConfig({
  name: 'screenshot-run',
  port: 4182,
  fullyParallel: true,
});

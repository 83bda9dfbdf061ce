// One server of the cluster: the API and the job runner, with the fake providers and a loopback SMS gateway.
import { createGatewaySmsSender } from '@lingban/server/adapters/gatewaySmsSender';
import { startJobRunner } from '@lingban/server/jobRunner';
import { startApi } from '../startApi.js';

const { name, databaseUrl, smsGatewayUrl, clockOffsetMs } = JSON.parse(process.env.SERVER_OPTIONS);
const smsSender = createGatewaySmsSender({ url: smsGatewayUrl, token: name });
const { url, dependencies } = await startApi({ databaseUrl, smsSender });
dependencies.clock.setTime(Date.now() + clockOffsetMs);
await startJobRunner(dependencies, databaseUrl);

process.on('disconnect', () => process.exit());
process.send({ url });

import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';

import { createFunctions } from './create-functions';
import { openDatabase, parseServerSettings } from './platform';

const settingsSecret = defineJsonSecret('CANDLEWRIGHT_SETTINGS');
const getSettings = once(() => parseServerSettings(settingsSecret.value()));

setGlobalOptions({ secrets: [settingsSecret] });
// Validates the settings when an instance starts, before it serves a request.
onInit(getSettings);

const app = initializeApp();

module.exports = createFunctions({
  db: openDatabase(app),
  auth: getAuth(app),
  clock: Date,
  getSettings,
  orderVpcConnector: process.env.ORDER_VPC_CONNECTOR || undefined,
});

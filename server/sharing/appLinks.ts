import type { RouteContext, Server } from '../http/server';
import { SHARE_PATH } from './shareUrl';

const APP_ID = 'com.troyline.app';

/** Lets iOS and Android open share links in the installed app without visiting the page. */
export function registerAppLinkRoutes(server: Server, { settings }: RouteContext): void {
  const { APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const options = { schema: { hide: true } };

  if (APPLE_TEAM_ID) {
    server.get('/.well-known/apple-app-site-association', options, () => ({
      applinks: {
        details: [
          { appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': `${SHARE_PATH}/*` }] },
        ],
      },
    }));
  }

  if (ANDROID_CERT_SHA256) {
    server.get('/.well-known/assetlinks.json', options, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}

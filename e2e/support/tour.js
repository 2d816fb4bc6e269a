import { expect } from '@playwright/test';
import {
  COURTYARD,
  SECOND_FLOOR_LAB,
  STAIRS_ONLY_ROOM,
} from '../../__tests__/support/demoFacts.js';
import { qrImage } from './fakeCamera.js';

/** Walks through every screen of a fresh install, and calls `visit(name)` on each. */
export async function tour(app, language, visit) {
  const see = async (name, testID) => {
    await expect(app.el(testID)).toBeVisible();
    await app.settle();
    await visit(name);
  };

  await app.page.context().grantPermissions([]);
  await app.page.goto(app.origin);
  await app.tap(`language-${language}`);
  await see('onboarding-1', 'onboarding-screen');
  await app.tap('onboarding-next');
  await see('onboarding-2', 'onboarding-screen');
  await app.tap('onboarding-next');
  await see('onboarding-3', 'skip-location');
  await app.tap('skip-location');
  await see('home', 'home-screen');

  await app.tap('qr-button');
  await see('qr-denied', 'camera-denied');
  await app.tap('im-near');
  await see('search-start', 'start-my-location');
  await app.tap('back');
  await app.tap('saved-button');
  await see('saved-empty', 'saved-screen');
  await app.tap('back');

  await app.tap('search-bar');
  await see('search-blank', 'search-screen');
  await app.type('zzzz');
  await see('search-no-match', 'no-match');
  await app.type(language === 'ar' ? 'معمل' : 'lab');
  await see('search-results', 'search-results');
  await app.pick(SECOND_FLOOR_LAB);
  await app.tap('favourite-toggle');
  await see('place-detail', 'place-detail');

  await app.tap('directions');
  await see('preview-no-start', 'problem-needStart');
  await app.moveTo(COURTYARD);
  await see('preview', 'start-navigation');
  await app.tap('toggle-steps');
  await see('preview-steps', 'start-navigation');
  const kinds = await app.stepKinds();

  await app.tap('start-navigation');
  await see('navigation-outdoors', 'instruction');
  await app.goToStep(kinds.findLastIndex((kind) => kind.startsWith('take')));
  await see('navigation-stairs', 'blocked');
  await app.pointCameraAt(await qrImage('not a sign'));
  // Large text cuts the shut sheet's controls off.
  await app.tap('toggle-steps');
  await app.settle();
  await app.tap('rescan');
  await see('qr-unknown', 'unknown-code');
  await app.tap('back');
  await app.tap('toggle-steps');
  await app.goToStep(kinds.length - 1);
  await app.tap('next-step');
  await see('arrived', 'end');
  await app.tap('end');
  await see('home-indoors', 'open-floor');

  await app.openPlace(STAIRS_ONLY_ROOM);
  await app.tap('favourite-toggle');
  await app.tap('directions');
  await app.tap('toggle-steps');
  await app.el('preview-screen').getByRole('switch').click();
  await see('preview-no-step-free', 'show-normal-route');
  await app.tap('back');
  await app.tap('place-close');

  await app.tap('search-bar');
  await see('search-suggestions', 'suggestions');
  await app.tap('back');
  await app.tap('saved-button');
  await app.tap('edit-favourites');
  await see('saved-favourites', 'favourites');
  await app.tap('tab-recents');
  await see('saved-recents', 'recents');
  await app.tap('back');
  await app.tap('menu-button');
  await see('settings', 'settings-screen');
  await app.tap('delete-all');
  await see('settings-confirm', 'dialog');
}

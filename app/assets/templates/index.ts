// Written by `npm run render-assets`.
import keychain from './keychain.png';
import nameplate from './nameplate.png';
import plantLabel from './plant-label.png';
import qrStand from './qr-stand.png';
import brailleTag from './braille-tag.png';
import brickLabel from './brick-label.png';
import nameKeychain from './name-keychain.png';
import cableTag from './cable-tag.png';
import petTag from './pet-tag.png';
import luggageTag from './luggage-tag.png';
import roomKeyFob from './room-key-fob.png';
import nameTag from './name-tag.png';
import doorSign from './door-sign.png';
import deskSign from './desk-sign.png';
import houseNumber from './house-number.png';
import herbMarker from './herb-marker.png';
import fridgeMagnet from './fridge-magnet.png';
import giftTag from './gift-tag.png';
import bookmark from './bookmark.png';
import drawerLabel from './drawer-label.png';
import pantryLabel from './pantry-label.png';
import basketTag from './basket-tag.png';
import toolboxLabel from './toolbox-label.png';
import wifiStand from './wifi-stand.png';
import qrKeychain from './qr-keychain.png';
import qrWallPlaque from './qr-wall-plaque.png';
import brailleDoorSign from './braille-door-sign.png';
import brailleKeyTag from './braille-key-tag.png';
import largePrintLabel from './large-print-label.png';
import brickNameTile from './brick-name-tile.png';
import brickLetter from './brick-letter.png';
import brickDisplayPlaque from './brick-display-plaque.png';

export const TEMPLATE_THUMBNAILS = new Map([
  ['keychain', keychain],
  ['nameplate', nameplate],
  ['plant-label', plantLabel],
  ['qr-stand', qrStand],
  ['braille-tag', brailleTag],
  ['brick-label', brickLabel],
  ['name-keychain', nameKeychain],
  ['cable-tag', cableTag],
  ['pet-tag', petTag],
  ['luggage-tag', luggageTag],
  ['room-key-fob', roomKeyFob],
  ['name-tag', nameTag],
  ['door-sign', doorSign],
  ['desk-sign', deskSign],
  ['house-number', houseNumber],
  ['herb-marker', herbMarker],
  ['fridge-magnet', fridgeMagnet],
  ['gift-tag', giftTag],
  ['bookmark', bookmark],
  ['drawer-label', drawerLabel],
  ['pantry-label', pantryLabel],
  ['basket-tag', basketTag],
  ['toolbox-label', toolboxLabel],
  ['wifi-stand', wifiStand],
  ['qr-keychain', qrKeychain],
  ['qr-wall-plaque', qrWallPlaque],
  ['braille-door-sign', brailleDoorSign],
  ['braille-key-tag', brailleKeyTag],
  ['large-print-label', largePrintLabel],
  ['brick-name-tile', brickNameTile],
  ['brick-letter', brickLetter],
  ['brick-display-plaque', brickDisplayPlaque],
]);

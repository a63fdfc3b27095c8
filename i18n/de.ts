export const GERMAN_MESSAGES: Record<string, string> = {
  'albumPicker.title': 'Alben für {name}',
  'albumPicker.albumsGroup': 'Nur diese Alben',
  'albumPicker.untitledAlbum': 'Album ohne Titel',
  'albumPicker.selectedTotal': '{selection} ausgewählt',
  'albumPicker.nothingSelected': 'Ohne Album wird nichts gezeigt',
  'albumPicker.emptyTitle': 'Noch keine Alben',
  'albumPicker.emptyBody':
    'Leg in deiner Foto-App ein Album an, dann erscheint es hier.',
  'albumPicker.protectQuestion': '{names} mit deiner PIN schützen?',
  'albumPicker.protectBody':
    '{count, plural, one {Dieses Profil zeigt} other {Diese Profile zeigen}} alle Fotos, und dein Kind könnte einfach darauf tippen.',
  'albumPicker.protectConfirm': 'Ja, PIN abfragen',
  'albumPicker.protectCancel': 'Nein, offen lassen',
  'albumPicker.unlockQuestion': '„{name}“ ohne PIN öffnen?',
  'albumPicker.unlockBody':
    'Dieses Profil zeigt jetzt nur die Alben, die du auswählst.',
  'albumPicker.unlockConfirm': 'Ja, ohne PIN',
  'albumPicker.unlockCancel': 'Nein, weiter abfragen',

  'assetSelection.title': 'Nur diese zeigen',
  'assetSelection.instruction':
    'Tippe auf die Fotos und Videos, die dein Kind jetzt sehen darf.',
  'assetSelection.emptyTitle': 'Nichts zur Auswahl',
  'assetSelection.emptyBody':
    'Hier erscheinen die Fotos und Videos auf diesem Handy.',
  'assetSelection.start':
    '{count, plural, =0 {Wähle etwas aus} one {# Aufnahme zeigen} other {# Aufnahmen zeigen}}',

  'biometricPrompt.title': 'Als Elternteil bestätigen',
  'biometricPrompt.cancel': 'Abbrechen',

  'changePin.title': 'PIN ändern',
  'changePin.currentTitle': 'Gib deine aktuelle PIN ein',
  'changePin.currentHint': 'Danach wählst du eine neue.',
  'changePin.newTitle': 'Neue PIN wählen',
  'changePin.doneTitle': 'PIN geändert',
  'changePin.doneBody': 'Ab jetzt gilt deine neue PIN.',
  'changePin.done': 'Fertig',

  'common.appName': 'Peekahoo',
  'common.back': 'Zurück',
  'common.close': 'Schließen',
  'common.cancel': 'Abbrechen',
  'common.continue': 'Weiter',
  'common.retry': 'Erneut versuchen',
  'common.loading': 'Wird geladen',
  'common.decrease': '{label} verringern',
  'common.increase': '{label} erhöhen',
  'common.libraryErrorTitle': 'Deine Fotos konnten nicht geladen werden',
  'common.libraryErrorBody': 'Die Mediathek antwortet nicht.',
  'common.on': 'An',
  'common.off': 'Aus',
  'common.parents': 'Eltern',
  'common.plus': 'Plus',
  'common.needsPlus': 'Nur mit Plus',
  'common.allPhotos': 'Alle Fotos',
  'common.openSettings': 'Einstellungen öffnen',
  'common.allowAccess': 'Fotozugriff erlauben',
  'common.changeSelection': 'Auswahl ändern',
  'common.minutes': '{count, plural, one {# Minute} other {# Minuten}}',
  'common.minutesShort': '{count, number} Min.',
  'common.seconds': '{count, plural, one {# Sekunde} other {# Sekunden}}',
  'common.itemCount': '{count, plural, one {# Aufnahme} other {# Aufnahmen}}',
  'common.albumCount':
    '{count, plural, =0 {Keine Alben} one {# Album} other {# Alben}}',
  'common.mediaCount':
    '{filter, select, photo {{count, plural, one {# Foto} other {# Fotos}}} video {{count, plural, one {# Video} other {# Videos}}} other {{count, plural, one {# Foto oder Video} other {# Fotos und Videos}}}}',
  'common.limitedAccessTitle': 'Zugriff eingeschränkt',
  'common.limitedAccessBody':
    'Peekahoo sieht nur die Fotos, die du ausgewählt hast. Um Alben zu nutzen, erlaube in den Einstellungen alle Fotos.',
  'common.noAccessTitle': 'Kein Zugriff auf Fotos',
  'common.noAccessBody': 'Ohne deine Erlaubnis kann nichts gezeigt werden.',
  'common.writeFailureTitle': 'Änderungen noch nicht gespeichert',
  'common.writeFailureBody':
    'Vielleicht ist der Speicher voll. Schaff etwas Platz und versuch es noch einmal.',

  'dataReset.title': 'Zurücksetzen',
  'dataReset.question': 'Mit neuen Einstellungen anfangen?',
  'dataReset.consequence':
    'Profile, Timer und die Liste der verborgenen Aufnahmen werden gelöscht. Danach sind alle Fotos zu sehen. Deine PIN und deine Fotos bleiben unverändert, Plus lässt sich wiederherstellen.',
  'dataReset.confirm': 'Zurücksetzen und alle Fotos zeigen',

  'excludedAssets.title': 'Verborgene Aufnahmen',
  'excludedAssets.instruction':
    'Diese Aufnahmen sind in allen Profilen verborgen. Tippe auf eine, um sie wieder zu zeigen.',
  'excludedAssets.missing':
    '{count, plural, one {# weitere Aufnahme wurde verschoben oder gelöscht und fehlt hier. Sie bleibt} other {# weitere Aufnahmen wurden verschoben oder gelöscht und fehlen hier. Sie bleiben}} verborgen.',
  'excludedAssets.emptyTitle': 'Hier ist nichts verborgen',
  'excludedAssets.emptyBody':
    'Öffne „Ansehen und verbergen“ und tippe auf alles, was dein Kind nicht sehen soll.',

  'extensionPicker.title': 'Wie viel Zeit noch?',
  'extensionPicker.confirm': 'Weiterschauen',

  'home.singleTitle': 'Lust auf Bilder?',
  'home.multipleTitle': 'Wer schaut?',
  'home.startHint': 'Tippe aufs Bild, dann geht’s los.',
  'home.lockedHint': 'Das können nur deine Eltern öffnen.',
  'home.limitedAccess': 'Nur deine ausgewählten Fotos werden gezeigt.',

  'kioskHelp.guidedAccess': 'Geführter Zugriff',
  'kioskHelp.appPinning': 'App-Fixierung',
  'kioskHelp.activeTitle': '{name} ist an',
  'kioskHelp.activeBody': 'Dein Kind kann die App nicht verlassen.',
  'kioskHelp.inactiveTitle': '{name} ist aus',
  'kioskHelp.inactiveBody': 'Dein Kind kann die App noch verlassen.',
  'kioskHelp.enableTitle': 'Einschalten',
  'kioskHelp.startTitle': 'In Peekahoo starten',
  'kioskHelp.endTitle': 'Beenden',
  'kioskHelp.guidedAccessEnable':
    'Einstellungen › Bedienungshilfen › Geführter Zugriff',
  'kioskHelp.guidedAccessStart':
    'Drücke dreimal die Seitentaste oder die Home-Taste.',
  'kioskHelp.guidedAccessEnd': 'Drücke wieder dreimal und gib deinen Code ein.',
  'kioskHelp.appPinningEnable':
    'Suche in den Einstellungen nach „Fixieren“. Schalte dort auch die PIN-Abfrage zum Loslösen ein.',
  'kioskHelp.appPinningStart':
    'Nutze den Schalter oben. Oder öffne die App-Übersicht, tippe auf das Peekahoo-Symbol und dann auf „Fixieren“.',
  'kioskHelp.appPinningEnd':
    'Wische nach oben und halte, oder halte „Zurück“ und „Übersicht“ gedrückt. Entsperre dann dein Handy.',
  'kioskHelp.autoPin': 'Beim Öffnen der Ansicht fixieren',
  'kioskHelp.autoPinDescription': 'Endet, wenn du sie mit deiner PIN verlässt',

  'language.title': 'Sprache',
  'language.system': 'System',
  'language.systemFootnote':
    '„System“ heißt Deutsch, wenn dein Handy auf Deutsch eingestellt ist, sonst Englisch.',
  'language.de': 'Deutsch',
  'language.en': 'English',

  'mediaGrid.photo': 'Foto',
  'mediaGrid.video': 'Video',
  'mediaGrid.cloudOnly': 'In der Cloud',
  'mediaGrid.hidden': 'Verborgen',

  'mediaPreview.instruction':
    'Das ist im Profil „{name}“ zu sehen. Tippe auf eine Aufnahme, um sie in allen Profilen zu verbergen. In deiner Mediathek bleibt sie erhalten.',
  'mediaPreview.emptyTitle': 'Nichts zu sehen',
  'mediaPreview.emptyBody':
    'Zu den Alben und dem Filter dieses Profils passen keine Fotos oder Videos.',

  'mediaSources.title': 'Medienquellen',
  'mediaSources.allProfiles': 'Für alle Profile',
  'mediaSources.cloudDownload': 'Cloud-Download',
  'mediaSources.wifiOnly': 'Nur im WLAN',
  'mediaSources.wifiFootnote':
    'Fotos und Videos, die nur in iCloud liegen, werden im WLAN geladen.',
  'mediaSources.offFootnote':
    'Fotos und Videos, die nur in iCloud liegen, werden übersprungen.',
  'mediaSources.localOnlyTitle':
    'Es erscheinen nur Fotos, die auf diesem Handy gespeichert sind',
  'mediaSources.localOnlyBody':
    'Lade Fotos aus Google Fotos oder einer anderen Cloud zuerst aufs Handy.',

  'newProfile.title': 'Neues Profil',
  'newProfile.nextStep': 'Danach wählst du Alben und Timer.',
  'newProfile.save': 'Speichern',

  'onboarding.progress': 'Schritt {stepNumber} von {stepCount}',
  'onboarding.welcomeTitle': 'Handy aus der Hand.\nFotos in Sicherheit.',
  'onboarding.lookingTitle': 'Nur anschauen',
  'onboarding.lookingBody': 'Nichts lässt sich löschen, ändern oder teilen.',
  'onboarding.keyTitle': 'Du hast den Schlüssel',
  'onboarding.keyBody': 'Aus der Ansicht geht’s nur mit deiner PIN.',
  'onboarding.privateTitle': 'Privat',
  'onboarding.privateBody': 'Keine Werbung, kein Tracking, kein Konto.',
  'onboarding.getStarted': 'Los geht’s',
  'onboarding.accessTitle': 'Erlaube Peekahoo, deine Fotos zu zeigen',
  'onboarding.askTitle': 'Gleich fragt dein Handy',
  'onboarding.askBody': 'Erlaube alle Fotos, um Alben zu nutzen.',
  'onboarding.localTitle': 'Alles bleibt auf dem Handy',
  'onboarding.localBody': 'Peekahoo lädt nichts hoch und ändert nichts.',
  'onboarding.chooseTitle': 'Du wählst aus',
  'onboarding.chooseBody': 'Jedes Foto lässt sich vorher verbergen.',
  'onboarding.pinTitle': 'Leg deine PIN fest',

  'parentArea.children': 'Kinder',
  'parentArea.protection': 'Schutz',
  'parentArea.app': 'App',
  'parentArea.selectionDescription': 'Auswählen und loslegen',
  'parentArea.trialOfferedTitle': 'Plus kostenlos testen',
  'parentArea.trialOfferedBody': '7 Tage lang Profile und Timer.',
  'parentArea.trialRunningTitle': 'Plus-Testphase',
  'parentArea.trialUsedTitle': 'Hol dir Plus',
  'parentArea.trialUsedBody': 'Einmal zahlen. Deine Profile sind noch da.',
  'parentArea.purchasedTitle': 'Peekahoo Plus',
  'parentArea.purchasedBody': 'Alles ist freigeschaltet. Danke!',
  'parentArea.plusValue':
    '{status, select, purchased {Freigeschaltet} trialRunning {Testphase} other {Nicht aktiv}}',

  'permission.deniedTitle': 'Peekahoo kann deine Fotos nicht sehen',
  'permission.deniedBody':
    'Erlaube den Fotozugriff in den Einstellungen. Deine Fotos werden nur gezeigt, nie verändert, und bleiben auf diesem Handy.',
  'permission.undeterminedBody':
    'Peekahoo braucht deine Erlaubnis. Deine Fotos werden nur gezeigt, nie verändert, und bleiben auf diesem Handy.',
  'permission.limitedTitle': 'Nur deine ausgewählten Fotos',
  'permission.limitedBody':
    'Peekahoo zeigt nur deine Auswahl. Um Alben zu nutzen, erlaube in den Einstellungen alle Fotos.',

  'pin.deleteDigit': 'Letzte Ziffer löschen',
  'pin.progress': '{enteredCount} von {pinLength} Ziffern eingegeben',
  'pin.lengthLabel': 'Länge der PIN',
  'pin.lengthOption': '{count} Ziffern',
  'pin.confirmTitle': 'Noch einmal, bitte',
  'pin.confirmHint': 'Damit sich kein Tippfehler einschleicht.',
  'pin.mismatch': 'Die PINs stimmen nicht überein.',
  'pin.resetWarning':
    'Merk sie dir gut. Eine vergessene PIN lässt sich nur durch Neuinstallieren der App zurücksetzen.',
  'pin.saveFailed':
    'Die PIN konnte nicht gespeichert werden. Versuch es noch einmal.',
  'pin.incorrect': 'Falsche PIN. Versuch’s noch mal.',
  'pin.lockedOut': 'Zu oft falsch. Versuch es in {time} wieder.',
  'pin.storageError':
    'Die PIN konnte nicht geprüft werden. Versuch es noch einmal.',

  'pinGate.title': 'Nur für Eltern',
  'pinGate.hint': 'Gib deine PIN ein.',
  'pinGate.useBiometrics':
    'Mit Gesicht, Fingerabdruck oder Gerätecode entsperren',

  'plus.tagline': 'Einmal zahlen. Kein Abo.',
  'plus.profilesTitle': 'Ein Profil für jedes Kind',
  'plus.profilesBody': 'Jedes mit eigenen Alben.',
  'plus.timersTitle': 'Zeitlimit und Schlaftimer',
  'plus.timersBody': 'Ein ruhiges Ende ohne Diskussion.',
  'plus.slideshowTitle': 'Diashow und Ruhemodus',
  'plus.slideshowBody': 'Mit stimmungsvollem Hintergrund.',
  'plus.parentsTitle': 'Schneller für Eltern',
  'plus.parentsBody':
    'Per Gesicht oder Finger entsperren und nur ein paar Fotos zeigen.',
  'plus.startTrial': '{count} Tage kostenlos testen',
  'plus.trialFootnote': 'Die Testphase endet von selbst und kostet nichts.',
  'plus.trialRunningTitle': 'Deine Testphase läuft',
  'plus.trialUsedTitle': 'Deine Testphase ist vorbei',
  'plus.trialUsedBody': 'Profile und Einstellungen bleiben erhalten.',
  'plus.purchasedTitle': 'Plus gehört dir',
  'plus.purchasedBody': 'Alles ist dauerhaft freigeschaltet. Danke!',

  'plusEnded.title': 'Plus ist abgelaufen',
  'plusEnded.heading': 'Entscheide, was dein Kind sieht',
  'plusEnded.body':
    'Albenauswahl und Timer sind ausgesetzt. Deine Profile bleiben erhalten.',
  'plusEnded.withPlus': 'Mit Plus',
  'plusEnded.withoutPlus': 'Ohne Plus',
  'plusEnded.pinProtected': 'Öffnet sich nur mit deiner PIN',
  'plusEnded.showAll': 'Alle Fotos zeigen',

  'profile.settingsFor': 'Einstellungen für {name}',
  'profile.name': 'Name',
  'profile.emptyNameError': 'Gib einen Namen ein.',
  'profile.tooLongNameError':
    'Der Name ist zu lang. Erlaubt sind höchstens {maxLength} Zeichen.',
  'profile.color': 'Farbe',
  'profile.colorName':
    '{index, select, 0 {Indigo} 1 {Pink} 2 {Orange} 3 {Grün} 4 {Blau} other {Lila}}',
  'profile.media': 'Medien',
  'profile.albums': 'Alben',
  'profile.preview': 'Ansehen und verbergen',
  'profile.previewDescription': 'Sieh genau, was dein Kind sehen wird',
  'profile.filter': 'Zeigen',
  'profile.allFilter': 'Alles',
  'profile.photoFilter': 'Fotos',
  'profile.videoFilter': 'Videos',
  'profile.timers': 'Timer',
  'profile.timersFootnote':
    'Sobald ein Timer abläuft, endet das Anschauen ganz sanft. Mehr Zeit gibt es nur von dir.',
  'profile.sessionLimit': 'Zeitlimit',
  'profile.sleepTimer': 'Schlaftimer',
  'profile.display': 'Darstellung',
  'profile.thumbnails': 'Miniaturen',
  'profile.thumbnailsDescription': 'Kleine Bilder am unteren Rand',
  'profile.quietMode': 'Ruhemodus',
  'profile.quietModeDescription': 'Ohne Miniaturen, Zeiten und Tasten',
  'profile.photoFit': 'Fotogröße',
  'profile.fit': 'Ganzes Foto',
  'profile.fill': 'Bildfüllend',
  'profile.background': 'Hintergrund',
  'profile.black': 'Schwarz',
  'profile.ambient': 'Stimmungsvoll',
  'profile.startMuted': 'Videos stumm starten',
  'profile.slideshow': 'Diashow',
  'profile.slideshowEnabled': 'Automatisch abspielen',
  'profile.slideshowInterval': 'Dauer pro Bild',
  'profile.slideshowRandom': 'Zufällige Reihenfolge',

  'profileEditor.requiresPin': 'Nur mit PIN öffnen',
  'profileEditor.requiresPinDescription':
    'Die Kachel zeigt ein Schloss statt eines Fotos',
  'profileEditor.delete': 'Profil löschen',
  'profileEditor.deleteQuestion': '„{name}“ löschen?',
  'profileEditor.deleteConsequence':
    'Die Einstellungen des Profils werden entfernt. Fotos und Videos bleiben erhalten.',
  'profileEditor.deleteConfirm': 'Löschen',
  'profileEditor.defaultFootnote':
    'Das Standardprofil lässt sich nicht löschen.',

  'profiles.title': 'Profile',
  'profiles.protected': '{source} · Nur mit PIN',
  'profiles.footnote':
    'Jedes Profil hat eine eigene Kachel, eigene Alben, Timer und Darstellung.',
  'profiles.keptFootnote':
    '{count, plural, one {# weiteres Profil bleibt gespeichert und ist} other {# weitere Profile bleiben gespeichert und sind}} mit Plus wieder da.',

  'purchase.buy': 'Plus kaufen',
  'purchase.buyForPrice': 'Plus kaufen · {price}',
  'purchase.restore': 'Kauf wiederherstellen',
  'purchase.unavailable':
    'Store nicht erreichbar, versuch es später noch einmal',
  'purchase.cancelled': 'Kauf abgebrochen',
  'purchase.cancelledBody': 'Es wurde nichts berechnet.',
  'purchase.pending': 'Bestätigung steht noch aus',
  'purchase.pendingBody':
    'Sobald der Kauf bestätigt ist, wird Plus von selbst freigeschaltet.',
  'purchase.noPurchase': 'Kein Kauf gefunden',
  'purchase.noPurchaseBody':
    'Prüfe, ob du mit dem Store-Konto angemeldet bist, mit dem du Plus gekauft hast.',
  'purchase.trialDaysLeft':
    'Noch {count, plural, one {# Tag} other {# Tage}}. Es wird nichts berechnet.',

  'recovery.readFailedTitle': 'Peekahoo konnte seine Daten nicht öffnen',
  'recovery.readFailedBody':
    'Es wurde nichts verändert. Versuch es noch einmal oder starte das Handy neu.',
  'recovery.credentialMissingTitle': 'Peekahoo konnte deine PIN nicht lesen',
  'recovery.credentialMissingBody':
    'Versuch es noch einmal. Hilft das nicht, installiere die App neu und leg eine neue PIN fest. Deinen Fotos passiert dabei nichts.',
  'recovery.corruptTitle': 'Die App-Daten sind beschädigt',
  'recovery.corruptBody':
    'Den Fotos ist nichts passiert. Sie sind wieder zu sehen, sobald ein Elternteil die Einstellungen zurücksetzt.',
  'recovery.resetSettings': 'Einstellungen zurücksetzen',
  'recovery.renderErrorTitle': 'Da ist etwas schiefgegangen',
  'recovery.renderErrorBody':
    'Den Fotos ist nichts passiert. Versuch es noch einmal oder frag deine Eltern.',

  'security.title': 'Sicherheit',
  'security.gateGroup': 'Elternsperre',
  'security.changePinDescription': '4 oder 6 Ziffern',
  'security.biometrics': 'Gesicht, Finger oder Gerätecode',
  'security.biometricsDescription':
    'Wer dieses Handy entsperren kann, kommt auch in den Elternbereich',
  'security.biometricsUnavailableTitle': 'Auf diesem Handy nicht verfügbar',
  'security.biometricsUnavailableBody':
    'Nötig sind eine Displaysperre und bei Android mindestens Version 11.',
  'security.viewerGroup': 'Ansicht verlassen',
  'security.holdDuration': 'Haltedauer',
  'security.holdFootnote':
    'Halte die linke obere Ecke der Ansicht so lange gedrückt und gib dann deine PIN ein.',

  'viewer.exit': 'Ansicht verlassen',
  'viewer.hintTitle': 'Hier ist der Ausgang versteckt',
  'viewer.hintBody':
    'Halte diese Ecke {count, plural, one {# Sekunde} other {# Sekunden}} gedrückt und gib dann deine PIN ein.',
  'viewer.hintKiosk':
    '{type, select, appPinning {Die App-Fixierung} other {Geführter Zugriff}} hält dein Kind in der App. Mehr dazu unter „Eltern“.',
  'viewer.hintDismiss': 'Verstanden',
  'viewer.slides': 'Fotos und Videos',
  'viewer.slide':
    '{type, select, video {Video} other {Foto}} {position, number}',
  'viewer.thumbnail':
    '{type, select, video {Video} other {Foto}} {position, number} anzeigen',
  'viewer.play': 'Abspielen',
  'viewer.pause': 'Anhalten',
  'viewer.mute': 'Ton ausschalten',
  'viewer.unmute': 'Ton einschalten',
  'viewer.scrubber': 'Position im Video',
  'viewer.startSlideshow': 'Diashow starten',
  'viewer.pauseSlideshow': 'Diashow anhalten',
  'viewer.remainingTime':
    'Noch {count, plural, one {# Minute} other {# Minuten}}',
  'viewer.downloading': 'Wird aus iCloud geladen',
  'viewer.waitingForWifi': 'Im WLAN verfügbar',
  'viewer.failed': 'Laden hat nicht geklappt',
  'viewer.swipeOn': 'Wische zum nächsten Bild.',
  'viewer.empty': 'Hier ist noch nichts –\nfrag deine Eltern',
  'viewer.queryFailed': 'Die Fotos ließen sich gerade nicht öffnen.',
  'viewer.timeUpTitle': 'Die Zeit ist um',
  'viewer.timeUpBody': 'Die Eule ruht sich aus.\nBis zum nächsten Mal!',
  'viewer.moreTime': 'Mehr Zeit',

  'viewing.title': 'Anzeige',
};

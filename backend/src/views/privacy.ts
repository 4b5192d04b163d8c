import type { Language } from "@lake-trail/core/contracts";
import { type Html, html } from "./html";
import { page } from "./page";

const TEXTS = {
  en: {
    title: "Privacy notice",
    sections: [
      [
        "What we keep",
        "Your e-mail address, your display name and the name for your certificates. The sessions that you record: each position with its time, speed and accuracy, and whether the phone marked it as simulated. Your tours, medals, certificates, friends and planned tours, and your coupons, with when and where each was redeemed. All of it is linked to your account.",
      ],
      [
        "When your location is used",
        "It is stored only while a session is open, also with the screen locked or the app in the background. It stays on during a pause, until you have rested for up to six hours, in case you forget to resume. Of a pause, only positions along the route are kept, on your phone alone, and they are deleted unless you choose to count them. Outside a recording it shows you on the map and tells how far you are from a lake, and is not sent to our server.",
      ],
      [
        "Why",
        "To provide the service that you ask for: signing you in, measuring your tours, confirming awards and restoring them on a new phone. There are no advertisements and no analytics, and nothing is sold.",
      ],
      [
        "What others see",
        "Signed-in users see your display name and kilometres on the leaderboard, and can find you by your exact name or e-mail address; they never see the address itself. Friends see the plans that you invite them to. Whoever has a certificate's address or QR code sees what is printed on it. No other user sees your tracks.",
      ],
      [
        "Who else handles data",
        "Our hosting provider stores the data, and our mail provider delivers your codes. On a phone the map comes from Google, which learns the area that you look at under its own privacy policy.",
      ],
      [
        "How long",
        "Until you delete your account, in the app's Settings or on the page linked below. That removes it from the database at once; copies in backups go as those are replaced. A hash of the account's random id stays, so that your phones can tell that they should erase their copy. If you had coupons, a keyed hash of your e-mail address stays for a year with each, only so that one mailbox does not get the same coupon again. They also stay in our monthly counts, which name nobody. To limit abuse, keyed hashes of e-mail and network addresses are kept for about a day. The server's logs hold no positions or addresses.",
      ],
      [
        "Your rights",
        "You can change your names in Settings and export each session as GPX. You may also ask for a copy, correction or deletion of your data, object to its use, and complain to your data protection authority (in Hungary, the NAIH).",
      ],
    ],
    operator: "Who is responsible",
  },
  hu: {
    title: "Adatkezelési tájékoztató",
    sections: [
      [
        "Mit tárolunk?",
        "Az e-mail-címedet, a megjelenő nevedet és az oklevélre kerülő nevedet. A rögzített szakaszaidat: minden helyzetet az időpontjával, sebességével és pontosságával, valamint azt, hogy a telefon szimuláltnak jelölte-e. A túráidat, érmeidet, okleveleidet, barátaidat és tervezett túráidat, valamint a kuponjaidat a beváltásuk idejével és helyével. Mindez a fiókodhoz kapcsolódik.",
      ],
      [
        "Mikor használjuk a helyzetedet?",
        "Csak megkezdett szakasz közben tároljuk, lezárt képernyőnél és a háttérben is. A helymeghatározás szünetben is működik, legfeljebb hat óra pihenésig, hátha elfelejted folytatni a rögzítést. A szünetből csak az útvonal menti helyzeteket őrizzük meg, kizárólag a telefonodon, és ezek törlődnek, ha nem kéred a beszámításukat. Rögzítésen kívül a térképen mutatja, hol vagy, és jelzi, milyen messze van a tó; ilyenkor nem kerül a szerverünkre.",
      ],
      [
        "Milyen célból?",
        "Az általad kért szolgáltatáshoz: a belépéshez, a túráid méréséhez, az elismerések megerősítéséhez és új telefonon a visszaállításukhoz. Nincs hirdetés és analitika, és semmit nem adunk el.",
      ],
      [
        "Mit látnak mások?",
        "A belépett felhasználók látják a megjelenő nevedet és a kilométereidet a ranglistán, és megtalálhatnak a pontos neved vagy e-mail-címed alapján; magát a címet sosem látják. A barátaid látják azokat a terveket, amelyekre meghívod őket. Aki ismeri egy oklevél címét vagy QR-kódját, látja, ami az oklevélen áll. A nyomvonalaidat más felhasználó nem látja.",
      ],
      [
        "Ki kezel még adatot?",
        "Az adatokat a tárhelyszolgáltatónk tárolja, a kódokat a levelezőszolgáltatónk kézbesíti. Telefonon a térképet a Google adja, amely a saját adatvédelmi szabályzata szerint értesül arról, melyik területet nézed.",
      ],
      [
        "Meddig?",
        "Amíg nem törlöd a fiókodat az alkalmazás Beállításaiban vagy a lent hivatkozott oldalon. Az adatbázisból ekkor azonnal törlődik, a biztonsági mentésekből azok cseréjekor. A fiók véletlenszerű azonosítójának lenyomata megmarad, hogy a telefonjaid is tudják: törölniük kell a másolatukat. Ha kaptál kupont, mindegyikhez egy évig megőrizzük az e-mail-címed kulcsolt lenyomatát, kizárólag azért, hogy egy postafiók ne kapja meg újra ugyanazt a kupont. A kuponok a havi darabszámokban is megmaradnak, név nélkül. A visszaélések ellen az e-mail- és hálózati címek kulcsolt lenyomatát nagyjából egy napig őrizzük. A szerver naplói nem tartalmaznak helyzetet vagy címet.",
      ],
      [
        "A jogaid",
        "A neveidet a Beállításokban módosíthatod, és minden szakaszt exportálhatsz GPX-ként. Kérheted az adataid másolatát, helyesbítését vagy törlését, tiltakozhatsz a kezelésük ellen, és panaszt tehetsz az adatvédelmi hatóságnál (Magyarországon a NAIH-nál).",
      ],
    ],
    operator: "Az adatkezelő",
  },
};

export function privacyPage(language: Language, operatorContact: string | undefined): Html {
  const { title, sections, operator } = TEXTS[language];
  const shown = operatorContact ? [...sections, [operator, operatorContact]] : sections;
  return page(
    language,
    title,
    html`<h1>${title}</h1>
      ${shown.map(
        ([heading, text]) =>
          html`<h2>${heading}</h2>
            <p>${text}</p>`,
      )}`,
  );
}

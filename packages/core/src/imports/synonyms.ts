import type { Stop } from '../shipments/stop';
import type { ImportField, StopField, StopPart } from './import-fields';

// What planners call things in English, German and Polish, beside the template's own headings.

export const FIELD_SYNONYMS: Record<Exclude<ImportField, StopField>, string> &
  Partial<Record<StopField, string>> = {
  load: 'load no, load id, shipment, shipment no, trip, Ladungsnummer, Tournummer, Sendung, Sendungsnummer, nr ładunku, nr transportu, zlecenie',
  customerRef:
    'reference, ref, customer ref, our ref, order, order no, PO, PO no, Referenz, Auftrag, Auftragsnummer, Bestellnummer, referencja, nr referencyjny, zamówienie, nr zamówienia, nr zlecenia',
  carrier: 'carrier name, haulier, forwarder, Spedition, Spediteur, Transporteur, spedytor',
  shipper: 'shipper name, consignor, sender, Versender, Verlader, załadowca',
  shipperAddress: 'sender address, Absenderanschrift',
  shipperContact: 'sender contact, Ansprechpartner Absender',
  consignee: 'consignee name, receiver, recipient, Warenempfänger',
  consigneeAddress: 'receiver address, Empfängeranschrift',
  consigneeContact: 'receiver contact, Ansprechpartner Empfänger',
  'pickup.siteName': 'from, von, skąd',
  'delivery.siteName': 'to, nach, dokąd',
  description:
    'goods, description, cargo description, commodity, product, Ware, Güter, Ladegut, Beschreibung, Warenbeschreibung, towar, opis, opis towaru',
  pieces:
    'pcs, quantity, qty, packages, colli, Kolli, Stk, Stückzahl, Anzahl, Menge, Packstücke, szt, ilość, liczba sztuk',
  pallets: 'plt, pal, pallet count, Palettenanzahl, Anzahl Paletten, liczba palet, ilość palet',
  weightKg:
    'weight, kg, weight in kg, net weight, net weight kg, Gewicht, Gewicht in kg, Nettogewicht, waga, masa, masa kg, waga netto',
  containerType: 'container size, equipment, Containerart, Containergröße, rodzaj kontenera',
  containerNo: 'container, container id, kontener',
  sealNo: 'seal, Siegel, Plombe, Plombennummer, plomba',
  grossKg: 'gross weight, gross kg, VGM, Bruttogewicht, masa brutto, waga brutto',
  terminal: 'port, Hafen',
  releaseRef: 'release, release ref, release no, PIN, Freistellung, Freistellnummer, zwolnienie',
  returnDepot: 'depot, return depot, empty depot, Rückgabedepot, depot zwrotu',
  notes:
    'note, remarks, comment, comments, instructions, Hinweis, Bemerkung, Bemerkungen, Notizen, notatki, komentarz',
};

/** A stop's heading is one of these and one of the parts below, in either order. */
export const STOP_SYNONYMS: Record<Stop['kind'], string> = {
  pickup:
    'pickup, collection, loading, origin, from, Abholung, Abhol, Beladung, Belade, Lade, Ladestelle, załadunek, załadunku',
  delivery:
    'delivery, unloading, destination, drop-off, to, Zustellung, Zustell, Lieferung, Liefer, Anlieferung, Entladung, Entlade, Entladestelle, rozładunek, rozładunku, dostawa, dostawy',
};

export const PART_SYNONYMS: Record<StopPart, string> = {
  siteName: 'site, place, name, location, company, Stelle, Standort, Firma, miejsce, nazwa, obiekt',
  address: 'address, street, Adresse, Anschrift, Straße, adres, ulica',
  town: 'town, city, Ort, Stadt, miasto, miejscowość',
  position: 'coordinates, position, GPS, map link, Koordinaten, współrzędne, pozycja',
  lat: 'lat, latitude, Breite, Breitengrad, szerokość',
  lng: 'lng, lon, long, longitude, Länge, Längengrad, długość',
  day: 'date, day, Datum, Tag, Termin, data, dzień',
  windowFrom:
    'from, start, earliest, time, time from, window, window from, window start, von, ab, Zeit, Zeit von, Zeitfenster, od, godzina, godziny',
  windowTo: 'to, until, end, latest, time to, window to, window end, bis, Zeit bis, do',
  contactName: 'contact, contact name, Kontakt, Ansprechpartner, osoba kontaktowa',
  contactPhone: 'phone, tel, telephone, contact phone, Telefon',
  gateRef: 'reference, ref, gate ref, slot, Referenz, Torreferenz, awizacja, nr awizacji',
};

import type { Coordinates } from '@wayload/core';

export interface DemoSite extends Coordinates {
  siteName: string;
  address: string;
  town: string;
  contactName: string;
}

function site(
  siteName: string,
  street: string,
  town: string,
  lat: number,
  lng: number,
  contactName: string,
): DemoSite {
  return { siteName, address: `${street} ${town}`, town, lat, lng, contactName };
}

/** Invented firms on real industrial estates, all on Central European Time. */
// prettier-ignore
export const SITES = {
  rotterdam:  site('Maasdal Cold Store', 'Waalhaven Zuidzijde 19, 3089 JH', 'Rotterdam', 51.8776, 4.4409, 'Joost Mulder'),
  venlo:      site('Maasdal Fresh', 'Venrayseweg 102, 5928 RH', 'Venlo', 51.3962, 6.1301, 'Lotte Hendriks'),
  zwolle:     site('Maasdal Dairy', 'Hanzeweg 12, 8028 PM', 'Zwolle', 52.5301, 6.1612, 'Gerrit Bos'),
  maasvlakte: site('Noordkade Terminal', 'Europaweg 875, 3199 LD', 'Maasvlakte', 51.9536, 4.0568, 'Gate desk'),
  antwerp:    site('Scheldepoort Terminal', 'Scheldelaan 495, 2040', 'Antwerpen', 51.3388, 4.2874, 'Gate desk'),
  lille:      site('Halles du Nord', 'Rue du Chemin Vert 8, 59810', 'Lesquin', 50.5836, 3.1297, 'Camille Lefèvre'),
  rungis:     site('Fromagerie Delorme', 'Avenue de Bourgogne 21, 94150', 'Rungis', 48.7561, 2.3522, 'Julien Moreau'),
  lyon:       site('Rhône Frais', 'Avenue de Montmartin 30, 69960', 'Corbas', 45.6752, 4.9226, 'Inès Garnier'),
  duisburg:   site('Rheinbrücke Logistikzentrum', 'Rotterdamer Straße 70, 47229', 'Duisburg', 51.3921, 6.7263, 'Murat Aydın'),
  frankfurt:  site('Mainmarkt', 'Hanauer Landstraße 420, 60314', 'Frankfurt', 50.1221, 8.7418, 'Sabine Roth'),
  hamburg:    site('Elbkontor', 'Andreas-Meyer-Straße 45, 22113', 'Hamburg', 53.5134, 10.0812, 'Jens Petersen'),
  hannover:   site('Leinetal Verpackung', 'Hansastraße 38, 30419', 'Hannover', 52.4212, 9.6483, 'Katrin Meyer'),
  berlin:     site('Spreefrucht', 'Beusselstraße 44, 10553', 'Berlin', 52.5358, 13.3241, 'Nadine Schulz'),
  leipzig:    site('Saxonia Fahrzeugteile', 'Poststraße 28, 04158', 'Leipzig', 51.3991, 12.3104, 'Uwe Richter'),
  stuttgart:  site('Neckar Antriebe', 'Am Mittelkai 24, 70329', 'Stuttgart', 48.7702, 9.2571, 'Tobias Maier'),
  munich:     site('Isar Feinkost', 'Schäftlarnstraße 10, 81371', 'München', 48.1172, 11.5551, 'Resi Huber'),
  poznan:     site('Delikatesy Lech', 'ul. Franowo 1, 61-302', 'Poznań', 52.3781, 17.0062, 'Kasia Mazur'),
  lodz:       site('Centrum Dystrybucji Polesie', 'ul. Zakładowa 90, 92-402', 'Łódź', 51.7338, 19.5763, 'Adam Król'),
  wroclaw:    site('Odra AGD', 'ul. Kwiatkowskiego 4, 52-407', 'Wrocław', 51.0712, 16.9563, 'Iwona Lis'),
  prague:     site('Vltava Potraviny', 'Do Čertous 12, 193 00', 'Praha', 50.1262, 14.6213, 'Jana Dvořáková'),
};

export type SiteName = keyof typeof SITES;

import type { Language } from '../world';

interface NamePool {
  given: readonly string[];
  family: readonly string[];
}

const words = (text: string): string[] => text.split(/\s+/);

/** Common names, which are paired at random: no customer stands for a real person. */
export const NAMES: Readonly<Record<Language | 'abroad', NamePool>> = {
  de: {
    given: words(`Adrian Alina Andrin Anja Anna Barbara Beat Benno Brigitte Bruno Carmen Christoph
      Claudia Corinne Cyrill Daniela Dario David Dominik Elias Eliane Esther Fabian Fabienne Felix
      Flavia Florian Flurin Franziska Gian Hanna Jan Janine Jasmin Jonas Jürg Karin Kaspar Katrin
      Ladina Lara Laura Lea Lena Levin Linus Livia Lukas Manuela Markus Martina Mia Mirjam Monika
      Nadine Nico Nina Noah Patrick Petra Philipp Rahel Ramona Regula Remo Reto Ruedi Sabine Samuel
      Sandra Selina Seraina Silvan Simon Sonja Stefan Tanja Thomas Tobias Urs Ursina Verena Yannick`),
    family: words(`Ackermann Aebi Ammann Amstutz Arnold Bachmann Baumann Baumgartner Berger Bieri
      Bolliger Bosshard Brunner Bucher Bühler Bürgi Burri Caduff Christen Egger Egli Eugster
      Fankhauser Fischer Flückiger Frei Frey Furrer Gasser Gerber Gisler Graf Grob Gut Haas Häfliger
      Hartmann Hauser Hess Hofer Hofmann Hostettler Huber Hug Hunziker Imhof Iten Jost Kälin Kaufmann
      Keller Koch Koller Kuhn Kunz Küng Lang Lehmann Leuenberger Liechti Lüscher Lüthi Marti Mathys
      Maurer Meier Meyer Moser Müller Näf Niederberger Odermatt Pfister Roth Rüegg Ryser Schärer
      Schaub Schenk Scherrer Schmid Schneider Schwab Senn Sommer Stalder Staub Steiner Stettler
      Stocker Stucki Studer Suter Tanner Vogel Vogt Wagner Walser Weber Wenger Widmer Wirth Wüthrich
      Wyss Zaugg Zbinden Zehnder Zimmermann Zürcher`),
  },
  fr: {
    given: words(`Adrien Alain Alice Amélie Anaïs Antoine Arnaud Aurélie Baptiste Bastien Camille
      Cédric Céline Chantal Chloé Claire Damien Delphine Didier Elodie Emilie Emma Etienne Fabrice
      Florence François Gaël Guillaume Hélène Hugo Inès Isabelle Jérôme Joëlle Julie Julien Laurent
      Léa Léo Loïc Louise Lucie Manon Margaux Mathieu Mathilde Maxime Mélanie Nathalie Nicolas Noémie
      Olivier Pauline Quentin Romain Sébastien Sophie Sylvie Thierry Valérie Vincent Yves Zoé`),
    family: words(`Aubert Bender Berset Berthoud Besson Blanc Bonvin Bourquin Bovet Bovay Carron
      Chappuis Chevalley Clerc Cornu Cuendet Delacrétaz Droz Dubois Ducret Dufour Dupraz Duvoisin
      Emery Favre Fournier Gaillard Gauthier Genoud Girard Golay Grandjean Guignard Henchoz Huguenin
      Jaccard Jacot Jaquet Jeanneret Magnin Maillard Martin Mercier Meylan Michaud Monnier Morand
      Morel Moret Nicolet Pache Pasquier Perret Perrin Piguet Pittet Rey Reymond Richard Robert
      Rochat Rossier Roulin Savary Thévoz Tissot Vuille Vuilleumier`),
  },
  it: {
    given: words(`Alessandro Alessia Andrea Arianna Chiara Claudio Davide Elena Elisa Enea Fabio
      Federica Francesca Giada Giorgio Giulia Ilaria Lorenzo Luca Marco Martina Matteo Mattia Michela
      Nicola Paola Paolo Roberta Sara Silvia Simone Sofia Stefano Tiziano Valentina`),
    family: words(`Albertini Balestra Bassi Beretta Bernasconi Bianchi Bottani Canonica Cattaneo
      Cavadini Cereghetti Colombo Conti Crivelli Ferrari Fontana Galli Gianella Guidotti Lepori
      Locatelli Lombardi Lurati Martinelli Molteni Moretti Morandi Pedrazzini Pellegrini Quadri
      Rezzonico Riva Rossi Rusca Sala Soldati`),
  },
  abroad: {
    given: words(`Adam Amira Ana Arben Ayla Daniel Diana Diogo Drita Elif Emir Ivana Joana Leon Lina
      Luan Maria Marta Maya Milan Nadia Nikola Nora Omar Rafael Sara Tiago Yara`),
    family: words(`Almeida Berisha Costa Demir Fernandes Ferreira Garcia Gashi Gomes Haddad Horvat
      Jovanovic Kaya Kovac Kowal Krasniqi Lopez Markovic Martins Morina Nguyen Novak Oliveira Pereira
      Petrovic Ribeiro Santos Shala Silva Yilmaz`),
  },
};

import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { AirportCardProps } from '../lib/lockScreen/airportCard';
import type { IosWidgetConfiguration, IosWidgetProps } from './widgetProps';

// A layout is serialised and runs in the widget runtime, where these are globals and nothing can be imported.
declare const { AccessoryWidgetBackground, HStack, Spacer, Text, VStack, ZStack }: typeof import('@expo/ui/swift-ui');
declare const {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
}: typeof import('@expo/ui/swift-ui/modifiers');

export function IosAirportLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment<IosWidgetConfiguration>,
): ReactElement {
  'widget';
  const family = environment.widgetFamily ?? 'systemSmall';
  const isAccessory = family.startsWith('accessory');
  // The Lock Screen and a tinted Home Screen discard hue, so text is light there and words carry every status.
  const isMonochrome = isAccessory || (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const isDim = props.palette === 'system' ? environment.colorScheme === 'dark' : props.palette === 'dim';
  const colors = props.theme.palettes[isMonochrome || isDim ? 'dim' : 'bright'];
  const getStatusColor = (color: string): string => (isMonochrome ? colors.foreground : color);

  function renderText(text: string, size: number, weight: 'medium' | 'bold' | 'heavy', color: string): ReactElement {
    return (
      <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)]}>
        {text}
      </Text>
    );
  }

  function renderContainer(content: ReactElement, link: string, label: string): ReactElement {
    return (
      <ZStack
        modifiers={[
          containerBackground(isAccessory ? '#00000000' : colors.card, 'widget'),
          widgetURL(link),
          accessibilityElement('ignore'),
          accessibilityLabel(label),
        ]}
      >
        {family === 'accessoryCircular' && <AccessoryWidgetBackground />}
        {content}
      </ZStack>
    );
  }

  function renderMessage(title: string, hint: string): ReactElement {
    const hasOneLine = family === 'accessoryInline' || family === 'accessoryCircular';
    const content = hasOneLine ? (
      renderText(family === 'accessoryInline' ? title : 'No pin', 13, 'bold', colors.foreground)
    ) : (
      <VStack spacing={2}>
        {renderText(title, 15, 'bold', colors.foreground)}
        {renderText(hint, 12, 'medium', colors.secondary)}
      </VStack>
    );
    return renderContainer(content, 'rampside://search', `${title}. ${hint}`);
  }

  function renderAccessory(card: AirportCardProps): ReactElement {
    const oldPrefix = card.isWindOld ? 'Old ' : '';
    if (family === 'accessoryInline')
      return <Text>{[card.icao, card.letters, `· ${oldPrefix}${card.windLabel}`].filter(Boolean).join(' ')}</Text>;
    if (family === 'accessoryCircular')
      return (
        <VStack spacing={0} modifiers={[padding({ horizontal: 6 })]}>
          {renderText(card.icao, 11, 'bold', colors.foreground)}
          {renderText(card.letters.replaceAll(' / ', '/') || '–', card.isAtisOld ? 13 : 20, 'heavy', colors.foreground)}
          {renderText(card.category === 'none' ? oldPrefix.trim() : card.category, 10, 'bold', colors.foreground)}
        </VStack>
      );
    return (
      <VStack alignment="leading" spacing={1}>
        <HStack spacing={4}>
          {renderText(card.icao, 16, 'heavy', colors.foreground)}
          <Spacer minLength={0} />
          {renderText(card.letters, 16, card.isAtisOld ? 'medium' : 'heavy', colors.foreground)}
        </HStack>
        {renderText(card.windLabel, 15, card.isWindOld ? 'medium' : 'bold', colors.foreground)}
        {renderText(card.reportLabel, 12, card.isWindOld ? 'heavy' : 'medium', colors.foreground)}
      </VStack>
    );
  }

  function renderHomeScreen(card: AirportCardProps): ReactElement {
    const isWide = family !== 'systemSmall';
    const categoryColor = colors[props.theme.categoryColors[card.category]];
    const reportColor = getStatusColor(card.isWindOld ? colors.warning : categoryColor);
    const letterColor = getStatusColor(card.isAtisOld ? colors.warning : colors.accent);
    const letterSize = card.isAtisOld ? 15 : 22;
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack spacing={4} alignment="firstTextBaseline">
          {renderText(card.icao, isWide ? 26 : 20, 'heavy', colors.foreground)}
          <Spacer minLength={0} />
          {renderText(card.letters, isWide ? letterSize + 4 : letterSize - 3, 'heavy', letterColor)}
        </HStack>
        <HStack spacing={0}>
          {renderText(card.name, 12, 'medium', colors.secondary)}
          <Spacer minLength={0} />
          {isWide && renderText(card.atisLabel, 12, 'medium', colors.secondary)}
        </HStack>
        {!isWide && renderText(card.atisLabel, 12, 'medium', colors.secondary)}
        <Spacer minLength={0} />
        {renderText(card.windLabel, isWide ? 26 : 16, 'bold', card.isWindOld ? colors.secondary : colors.foreground)}
        <HStack spacing={8} modifiers={[padding({ top: 5 })]}>
          <HStack
            modifiers={[padding({ horizontal: 8, vertical: 3 }), background(`${reportColor}21`), cornerRadius(10)]}
          >
            {renderText(card.reportLabel, 12, 'bold', reportColor)}
          </HStack>
          {isWide && renderText(card.conditionsLabel, 13, 'medium', colors.secondary)}
        </HStack>
      </VStack>
    );
  }

  const choice = environment.configuration.airport ?? 'Automatic';
  const card = choice === 'Automatic' ? props.cards[0] : props.cards.find((candidate) => candidate.icao === choice);
  if (card)
    return renderContainer(
      isAccessory ? renderAccessory(card) : renderHomeScreen(card),
      card.link,
      card.accessibilityLabel,
    );
  return choice === 'Automatic'
    ? renderMessage('Pin an airport', 'Open Rampside')
    : renderMessage(`${choice} not pinned`, 'Pin it or edit this widget');
}

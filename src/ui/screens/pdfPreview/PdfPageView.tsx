import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Image, Rect, Svg, Text } from 'react-native-svg';
import { PAGE_SIZE, type PdfElement, type PdfExport } from '../../../commands/exportPdf';

/** The fonts that the printer resolves. react-native-svg passes on only the first of a list. */
const FONT_FAMILIES = Platform.select({
  ios: { sans: 'Helvetica', monospace: 'Menlo' },
  default: { sans: 'Roboto, Helvetica, Arial, sans-serif', monospace: 'monospace' },
});

interface PdfPageViewProps {
  pdfExport: PdfExport;
  pageIndex: number;
  width: number;
}

function renderElement(pdfExport: PdfExport, element: PdfElement, key: number): ReactElement {
  const { x, y } = element;
  switch (element.type) {
    case 'text':
      return (
        <Text
          key={key}
          x={x}
          y={y}
          fill={element.style.color}
          fontFamily={FONT_FAMILIES[element.style.font]}
          fontSize={element.style.fontSize}
          fontWeight={element.style.fontWeight}
          textAnchor={element.anchor}
        >
          {element.text}
        </Text>
      );
    case 'rect':
      return (
        <Rect
          key={key}
          x={x}
          y={y}
          width={element.width}
          height={element.height}
          fill={element.fill}
          stroke={element.stroke?.color}
          strokeWidth={element.stroke?.width}
        />
      );
    case 'image':
      return (
        <Image
          key={`${key}:${element.sha256}`}
          x={x}
          y={y}
          width={element.width}
          height={element.height}
          href={{ uri: pdfExport.imageUrisByHash.get(element.sha256) }}
        />
      );
  }
}

/**
 * Draws one page from the elements that were printed. `SvgXml` cannot draw the printed markup,
 * because its parser does not decode entities such as `&lt;`.
 */
export const PdfPageView = memo(function PdfPageView({
  pdfExport,
  pageIndex,
  width,
}: PdfPageViewProps): ReactElement {
  const elements = pdfExport.pages[pageIndex]?.elements ?? [];
  return (
    <Svg
      width={width}
      height={width / pdfExport.pageAspectRatio}
      viewBox={`0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}`}
    >
      <Rect width={PAGE_SIZE.width} height={PAGE_SIZE.height} fill="white" />
      {elements.map((element, index) => renderElement(pdfExport, element, index))}
    </Svg>
  );
});

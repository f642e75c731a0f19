package httpapi

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/oapi-codegen/runtime/types"

	"tillsight/internal/cashierstats"
	"tillsight/internal/openapi"
)

const maxCashierStatsStoreCount = 100

func (s *server) ListCashierStats(ctx context.Context, request openapi.ListCashierStatsRequestObject) (openapi.ListCashierStatsResponseObject, error) {
	params := request.Params
	cursor, err := decodeCursor[cashierstats.SortKey](params.Cursor)
	if err != nil {
		return nil, err
	}
	storeIDs := selectStoreIDs(ctx, params.Stores)
	if len(storeIDs) > maxCashierStatsStoreCount {
		message := fmt.Sprintf("stores must select at most %d of the caller's %d stores", maxCashierStatsStoreCount, len(storeIDs))
		return nil, newAPIError(openapi.ErrorCodeTooManyStores, message)
	}

	filter := cashierstats.Filter{StoreIDs: storeIDs, DayCount: int(*params.Days), AlertType: (*string)(params.Type)}
	report, err := cashierstats.BuildReport(ctx, s.Database, filter, s.Now())
	if err != nil {
		return nil, err
	}
	rows := slices.DeleteFunc(report.Rows, func(row *cashierstats.Row) bool {
		isOtherCashier := params.Cashier != nil && row.CashierID != *params.Cashier
		isOnEarlierPage := params.Cursor != nil && row.SortKey.Compare(cursor) <= 0
		return isOtherCashier || isOnEarlierPage
	})
	rows, nextCursor, err := paginate(rows, *params.Limit, func(row *cashierstats.Row) cashierstats.SortKey { return row.SortKey })
	if err != nil {
		return nil, err
	}
	return openapi.ListCashierStats200JSONResponse{
		Items:      convertAll(rows, convertCashierStats),
		NextCursor: nextCursor,
		AlertCount: report.Alerts.Count,
		Amounts:    convertCurrencyAmounts(report.Alerts.CentsByCurrency),
	}, nil
}

func convertCashierStats(row *cashierstats.Row) openapi.CashierStats {
	return openapi.CashierStats{
		Cashier: openapi.Cashier{
			ID: row.CashierID, Name: row.CashierName, PosCode: row.PosCode, StoreID: row.StoreID, StoreName: row.StoreName,
		},
		From:                         types.Date{Time: row.FromDate},
		TransactionCount:             row.Comparison.Cashier.TransactionCount,
		FlaggedTransactionCount:      row.Comparison.Cashier.FlaggedCount,
		OtherTransactionCount:        row.Comparison.Others.TransactionCount,
		OtherFlaggedTransactionCount: row.Comparison.Others.FlaggedCount,
		AlertCount:                   row.Alerts.Count,
		Amounts:                      convertCurrencyAmounts(row.Alerts.CentsByCurrency),
		RateRatio:                    row.Comparison.ComputeRateRatio(),
		Assessment:                   openapi.CashierStatsAssessment(row.Comparison.Assess()),
	}
}

func convertCurrencyAmounts(centsByCurrency map[string]int64) []openapi.CurrencyAmount {
	return convertAll(slices.Sorted(maps.Keys(centsByCurrency)), func(currency string) openapi.CurrencyAmount {
		return openapi.CurrencyAmount{Currency: currency, AmountCents: centsByCurrency[currency]}
	})
}

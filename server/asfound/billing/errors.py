from asfound.errors import ApiError, ErrorCode


class InsufficientCreditsError(ApiError):
    status_code = 402
    code = ErrorCode.INSUFFICIENT_CREDITS


class TransactionConflictError(ApiError):
    status_code = 409
    code = ErrorCode.TRANSACTION_CONFLICT

    def __init__(self) -> None:
        super().__init__("transaction_id was redeemed by another workspace")


class InvalidTransactionError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_TRANSACTION


class StoreUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.STORE_UNAVAILABLE
